import { LocaleProvider } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { createApp } from '@/createApp';

import { previewAdapters } from './adapters';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';

export function createRootComponent(): ComponentType {
  const direction = localStorage.getItem(PREVIEW_STORAGE_KEYS.direction) === 'rtl' ? 'rtl' : 'ltr';
  document.documentElement.dir = direction;
  // A phone draws no focus ring inside a text field's own border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: 0 }</style>');

  const App = createApp({
    adapters: previewAdapters,
    apiUrl: localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ?? `http://${location.hostname}:8000`,
  });
  return function Preview() {
    return (
      <View {...{ dir: direction }} style={styles.phone}>
        <LocaleProvider direction={direction}>
          <App />
        </LocaleProvider>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  phone: { flex: 1, maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' },
});
