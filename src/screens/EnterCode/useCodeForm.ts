import {useFormik} from 'formik';
import {object, string} from 'yup';
import {selectLanAddresses} from '../../core';
import {useAppSelector} from '../../hooks';
import {
  formatAddress,
  INVALID_CODE_MESSAGE,
  parsePairingUrl,
  parseTypedAddress,
  parseTypedCode,
  selectLocalHosts,
  type PairingTarget,
} from '../../network';
import type {LanAddress} from '../../services';

export interface CodeFormValues {
  code: string;
  address: string;
}

function createSchema(lanAddresses: readonly LanAddress[]) {
  return object({
    code: string().test(
      'code',
      INVALID_CODE_MESSAGE,
      (text = '') => parseTypedCode(text) !== null,
    ),
    address: string().test('address', (text = '', {createError}) => {
      const address = parseTypedAddress(text, lanAddresses);
      return 'error' in address ? createError({message: address.error}) : true;
    }),
  });
}

export function useCodeForm(
  initialAddress: string,
  onSubmit: (target: PairingTarget) => void,
) {
  const lanAddresses = useAppSelector(selectLanAddresses) ?? [];
  const form = useFormik<CodeFormValues>({
    initialValues: {code: '', address: initialAddress},
    validationSchema: createSchema(lanAddresses),
    async onSubmit(values) {
      const code = parseTypedCode(values.code);
      const address = parseTypedAddress(values.address, lanAddresses);
      if (code !== null && 'host' in address) {
        onSubmit({hosts: [address.host], port: address.port, code});
      }
    },
  });

  /** A pairing URL that is pasted into either field fills both. */
  function changeField(field: keyof CodeFormValues, text: string) {
    const target = parsePairingUrl(text);
    if (!target) {
      void form.setFieldValue(field, text);
      return;
    }
    const hosts = [
      ...selectLocalHosts(target.hosts, lanAddresses),
      ...target.hosts,
    ];
    const address = formatAddress({...target, hosts});
    void form.setValues({code: target.code, address});
  }

  return {
    values: form.values,
    // Half a code is not an error until the user has pressed Connect.
    errors: form.submitCount > 0 ? form.errors : {},
    changeField,
    submit: form.submitForm,
  };
}
