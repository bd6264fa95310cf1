import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  Welcome: undefined;
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<AuthParams, Name>;
