import type { Role, SignInResult } from '@photo-calorie/api-contract';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  Welcome: undefined;
  Code: { role: Role };
};

export interface SentCode {
  email: string;
  challengeId: string;
  sentAt: Date;
}

export type SignInHandler = (result: SignInResult) => Promise<void>;

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
