import type { ReactNode } from 'react';

import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import type { Field } from './presenter';

interface FieldGroupProps {
  fields: Field[];
  note?: string;
}

export function FieldGroup({ fields, note }: FieldGroupProps): ReactNode {
  return (
    <ListGroup note={note}>
      {fields.map(field => (
        <DetailRow key={field.label} {...field} />
      ))}
    </ListGroup>
  );
}
