import { forEachField } from '../../../lib/protocols/descriptors';
import { resolveProperty } from '../../../lib/protocols/fieldValues';
import type { FieldDescriptor, FormField } from '../../../lib/protocols/types';
import {
  type ServerDraft,
  validateDraft,
} from '../../../lib/validation/serverDraft';

export interface FieldLayout extends FieldDescriptor {
  field: FormField;
  choices?: readonly string[];
}

/** Returns the fields that apply to `draft` and leave the user a choice, in form order. */
export function listVisibleFields(draft: ServerDraft): FieldLayout[] {
  const { config } = validateDraft(draft);
  const layouts: FieldLayout[] = [];
  forEachField(draft.protocol, (field, descriptor) => {
    const choices = resolveProperty(descriptor.choices, draft);
    if (descriptor.isApplicable?.(config) !== false && choices?.length !== 1) {
      layouts.push({ ...descriptor, field, choices });
    }
  });
  return [
    ...layouts.filter(({ section }) => section !== 'advanced'),
    ...layouts.filter(({ section }) => section === 'advanced'),
  ];
}
