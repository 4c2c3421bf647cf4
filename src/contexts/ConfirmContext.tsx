import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';

import { Dialog, type DialogContent } from '../components/Dialog';

/** Shows a dialog and resolves to whether the user confirmed it. */
type RequestConfirmation = (content: DialogContent) => Promise<boolean>;

interface PendingConfirmation {
  content: DialogContent;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    content => new Promise(resolve => setPending({ content, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          {...pending.content}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) {
    throw new Error('useConfirm must be called inside ConfirmProvider');
  }
  return requestConfirmation;
}
