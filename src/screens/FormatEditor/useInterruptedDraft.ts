import type {FormikProps} from 'formik';
import {createContext, useContext, useEffect} from 'react';
import {showToast} from '../../components';
import type {FormatDraft} from '../../timer';

/** The unsaved values of each editor that the timer closed. */
export const InterruptedDraftsContext = createContext<Map<
  string,
  FormatDraft
> | null>(null);

/** Restores the draft that was kept for `editorKey`, and returns the function that keeps one. */
export function useInterruptedDraft(
  editorKey: string,
  {values, setValues}: FormikProps<FormatDraft>,
): () => void {
  const drafts = useContext(InterruptedDraftsContext);

  useEffect(() => {
    const draft = drafts?.get(editorKey);
    if (draft) {
      drafts?.delete(editorKey);
      void setValues(draft);
      showToast({tone: 'info', title: 'Your unsaved changes are back'});
    }
  }, [drafts, editorKey, setValues]);

  return () => drafts?.set(editorKey, values);
}
