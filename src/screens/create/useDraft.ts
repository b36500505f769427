import { useEffect, useMemo, useState } from 'react';

import {
  EMPTY_DRAFT,
  getSharedTextFields,
  PAYLOAD_FIELDS,
  type Draft,
  type DraftTextField,
} from '../../domain/codes/draft';
import { validateDraft, type DraftError } from '../../domain/codes/validateDraft';
import { useStores } from '../../stores/StoresContext';

export interface DraftForm {
  draft: Draft;
  /** The payload to encode. Null while the form is invalid. */
  rawValue: string | null;
  updateDraft(changes: Partial<Draft>): void;
  /** Empties the label and the fields of the current type. */
  clearCurrentType(): void;
  /** Returns the field's error, unless the field is empty and untouched. */
  getVisibleError(field: DraftTextField): DraftError | undefined;
}

/** Shared text gets its own draft, so that it never replaces what the user was typing. */
export function useDraft(sharedText: string | undefined): DraftForm {
  const { codesStore } = useStores();
  const [draft, setDraft] = useState<Draft>(() =>
    sharedText === undefined
      ? (codesStore.getState().draft ?? EMPTY_DRAFT)
      : { ...EMPTY_DRAFT, ...getSharedTextFields(sharedText) },
  );
  const [editedFields, setEditedFields] = useState<Partial<Draft>>({});
  const { errors, rawValue } = useMemo(() => validateDraft(draft), [draft]);

  useEffect(() => {
    if (sharedText === undefined) {
      codesStore.getState().setDraft(draft);
    }
  }, [codesStore, draft, sharedText]);

  return {
    draft,
    rawValue,

    updateDraft(changes) {
      setDraft((current) => ({ ...current, ...changes }));
      setEditedFields((current) => ({ ...current, ...changes }));
    },

    clearCurrentType() {
      const emptyFields = Object.fromEntries(
        PAYLOAD_FIELDS[draft.type].map((field) => [field, '']),
      );
      setDraft({
        ...draft,
        ...emptyFields,
        label: '',
        hidden: draft.type !== 'wifi' && draft.hidden,
      });
      setEditedFields({});
    },

    getVisibleError: (field) =>
      draft[field] !== '' || field in editedFields ? errors[field] : undefined,
  };
}
