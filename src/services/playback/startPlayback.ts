import { noop } from 'lodash-es';
import type { ServiceContext } from '../store/ServiceContext';

export const startPlayback: (context: ServiceContext) => void = noop;
