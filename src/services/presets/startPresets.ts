import { noop } from 'lodash-es';
import type { ServiceContext } from '../store/ServiceContext';

export const startPresets: (context: ServiceContext) => void = noop;
