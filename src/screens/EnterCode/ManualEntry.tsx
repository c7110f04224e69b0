import type {ReactNode} from 'react';
import {PAIR_FAILURE_MESSAGES} from '../../core';
import {AttemptCard} from '../Pair/AttemptCard';
import {usePairing} from '../Pair/usePairing';
import type {RouteParams} from '../routes';
import {EnterCodeView} from './EnterCodeView';
import {useCodeForm} from './useCodeForm';

type ManualEntryProps = RouteParams['EnterCode'] & {
  /** Shown above the form. The keyboard then stays closed, so that it can be read. */
  explanation?: ReactNode;
};

/** Pairs by typed code and address. The text survives a failed attempt. */
export function ManualEntry({
  pairRole,
  address = '',
  name,
  explanation,
}: ManualEntryProps) {
  const {attempt, connect, dismiss} = usePairing();
  const form = useCodeForm(address, target => connect({target, pairRole}));
  const isWrongCode = attempt?.failure === 'Wrong code';

  if (attempt?.failure && !isWrongCode) {
    return (
      <AttemptCard
        attempt={attempt}
        dismissLabel="Edit code or address"
        onConnect={connect}
        onDismiss={dismiss}
      />
    );
  }
  return (
    <>
      {explanation}
      <EnterCodeView
        displayName={name}
        values={form.values}
        errors={
          isWrongCode
            ? {code: PAIR_FAILURE_MESSAGES['Wrong code']}
            : form.errors
        }
        isAutoFocused={!explanation && form.values.code === ''}
        isConnecting={attempt?.failure === null}
        onChange={(field, text) => {
          dismiss();
          form.changeField(field, text);
        }}
        onSubmit={form.submit}
        onCancel={dismiss}
      />
    </>
  );
}
