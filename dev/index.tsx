/** The development entry point: the real app, on the local server, with stand-ins where needed. */
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- each side throws on the other platform */
const { createRootComponent }: { createRootComponent: () => ComponentType } =
  Platform.OS === 'web' ? require('./preview') : require('./phone');

registerRootComponent(createRootComponent());
