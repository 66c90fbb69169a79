import { useRoute } from '@react-navigation/native';

type Params = ReactNavigation.RootParamList;

export function useRouteParams<Name extends keyof Params>(): Params[Name] {
  return useRoute().params as Params[Name];
}
