import type { FormikProps } from 'formik';
import { useState } from 'react';
import * as yup from 'yup';
import { useForm } from '../../components';
import { parseServerAddress } from '../../domain/account/serverAddress';
import { describeError } from '../../hooks/describeError';
import { usePlatform } from '../../hooks/usePlatform';

/** What the signed-out screens hand on to each other, so that nothing is typed twice. */
export interface AccountAddress {
  email: string;
  serverUrl: string;
}

export type SignedOutStep = 'signIn' | 'forgotPassword' | 'resetCode' | 'invitation';

export interface SignedOutScreenProps {
  address: AccountAddress;
  onNavigate(step: SignedOutStep, address: AccountAddress): void;
}

interface AccountFormOptions<Values> {
  initialValues: Values;
  /** The rules of all fields but `serverUrl`. */
  schema: yup.AnyObjectSchema;
  onSubmit(values: Values): Promise<void>;
}

/** A form with a server address. A failed submit is returned as `errorMessage`, to show inline. */
export function useAccountForm<Values extends AccountAddress>({
  initialValues,
  schema,
  onSubmit,
}: AccountFormOptions<Values>): { form: FormikProps<Values>; errorMessage: string | null } {
  const { http } = usePlatform();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const serverUrlSchema = yup.string().test((address = '', { createError }) => {
    try {
      parseServerAddress(address, http.allowedProtocols);
      return true;
    } catch (error) {
      return createError({ message: describeError(error) });
    }
  });

  const form = useForm<Values>({
    initialValues,
    schema: schema.shape({ serverUrl: serverUrlSchema }) as yup.Schema,
    async onSubmit(values) {
      setErrorMessage(null);
      await onSubmit(values).catch((error: unknown) => setErrorMessage(describeError(error)));
    },
  });
  return { form, errorMessage };
}
