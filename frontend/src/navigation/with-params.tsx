// Makes a route of a screen, by handing it the address's parameters as props.
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

export function withParams<Params extends object>(Screen: ComponentType<Params>): () => ReactElement {
  return function Route() {
    return <Screen {...(useLocalSearchParams() as Params)} />;
  };
}
