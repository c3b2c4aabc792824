import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function UnknownRouteRedirect(): ReactNode {
  return <Redirect href="/" />;
}
