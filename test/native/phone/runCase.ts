// The bundle's entry point: runs the one case that the host's options name.
import { createAudioEngine } from '../../../src/services/engine/createAudioEngine';
import { connectToModule } from '../../../src/services/engine/phone/connectToModule';
import { CONTRACT_CASES, resetEngine, runContractCase } from '../../support/engineContract';
import { FILE_CASES } from './fileCases';
import { exitWithResult, host, nativeModuleProxy } from './host';
import { SYSTEM_AUDIO_CASES } from './systemAudioCases';

async function runCase({ caseName, ...options }) {
  if (caseName === 'listSystemAudioCases') return Object.keys(SYSTEM_AUDIO_CASES);
  const { transport, request } = connectToModule(nativeModuleProxy.NativeGyrefold);
  const engine = createAudioEngine(transport);
  if (CONTRACT_CASES.includes(caseName)) return runContractCase(caseName, engine, options);
  await resetEngine(engine);
  return { ...SYSTEM_AUDIO_CASES, ...FILE_CASES }[caseName]({ engine, request }, options);
}

exitWithResult(runCase(JSON.parse(host.optionsJson)));
