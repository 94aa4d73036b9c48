import './browser/preview.css';
import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {createElement, lazy, Suspense} from 'react';
import {Platform} from 'react-native';
import {App} from '../src/App';
import type {Services} from '../src/redux/services';
import {createBrowserServices} from './browser/createBrowserServices';

/** The development server also hosts the catalog, from dev/public. */
const createDevServices = async (): Promise<Services> => {
  if (Platform.OS === 'web') return createBrowserServices();
  // In a browser, importing the phone's modules prints warnings.
  const {createExpoServices} = await import('../src/createExpoServices');
  return createExpoServices(`http://${Constants.expoConfig?.hostUri}`);
};

const DevApp = lazy(async () => {
  const services = await createDevServices();
  return {default: () => createElement(App, {services})};
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
