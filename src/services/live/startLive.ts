import { noop } from 'lodash-es';
import type { ServiceContext } from '../store/ServiceContext';

export const startLive: (context: ServiceContext) => void = noop;
