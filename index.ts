import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {App} from './src/App';
import {createExpoServices} from './src/createExpoServices';

const catalogUrl = process.env.EXPO_PUBLIC_CATALOG_URL;
if (!catalogUrl) throw new Error('EXPO_PUBLIC_CATALOG_URL was not set when this bundle was built.');

const services = createExpoServices(catalogUrl);

registerRootComponent(() => createElement(App, {services}));
