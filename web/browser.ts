import { createBrowserTransport } from '../src/services/engine/browser/createBrowserTransport';
import { createBrowserServices } from './createBrowserServices';
import { mountApp } from './mountApp';

mountApp(createBrowserServices(createBrowserTransport()));
