import { baseApi as api } from '../baseApi';
export const addTagTypes = ['auth', 'health', 'account'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/signin`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type SignInApiResponse = /** status 200 undefined */ Session;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignUpApiResponse = /** status 200 undefined */ Session;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetMeApiResponse = /** status 200 undefined */ User;
export type GetMeApiArg = void;
export type Role = 'learner' | 'educator' | 'admin';
export type User = {
  createdAt: string;
  displayName: string;
  email: string;
  emailVerified: boolean;
  /** False for an account that has only a federated login. */
  hasPassword: boolean;
  id: string;
  institutionId: string | null;
  role: Role;
};
export type Session = {
  token: string;
  user: User;
};
export type ErrorBody = {
  code: string;
  fieldErrors?: {
    [key: string]: string;
  };
  message: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type SignUpRequest = {
  displayName: string;
  email: string;
  password: string;
};
export const {
  useSignInMutation,
  useSignOutMutation,
  useSignUpMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
} = injectedRtkApi;
