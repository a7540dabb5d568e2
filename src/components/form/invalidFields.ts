import { createContext, type RefObject, use, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { TextInput, View } from 'react-native';

import type { Observable } from '../../core/Observable';

/** A field that blocks Save. */
export interface InvalidField {
  label: string;
  /** Unfolds it, scrolls to it and puts the cursor in it. */
  show: () => void;
}

/** The form's invalid fields, in the order in which they became invalid. */
export const InvalidFieldsContext = createContext<Observable<InvalidField[]> | null>(null);

/** Whether the form's draft has any problem, in a field that is folded away too. */
export const HasProblemsContext = createContext(false);

/** Brings a row into view, and then calls `done`. Each container that can hide a row provides one. */
export const RevealContext = createContext((_row: View, done: () => void) => done());

/** Lets a row put the cursor in the input that it holds. */
export const InputRefContext = createContext<RefObject<TextInput | null> | null>(null);

/** Lists a row among the form's invalid fields while it is `invalid`. Returns the refs to attach. */
export function useInvalidField(label: string, invalid: boolean) {
  const fields = use(InvalidFieldsContext);
  const reveal = use(RevealContext);
  const rowRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const show = useEffectEvent(() => {
    if (rowRef.current) reveal(rowRef.current, () => inputRef.current?.focus());
  });
  useLayoutEffect(() => {
    if (!fields || !invalid) return;
    const field = { label, show: () => show() };
    fields.set([...fields.get(), field]);
    return () => fields.set(fields.get().filter((other) => other !== field));
  }, [fields, label, invalid]);
  return { rowRef, inputRef };
}
