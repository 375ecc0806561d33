import { createStandInEngine } from '../support/createStandInEngine';
import { CONTRACT_CASES, runContractCase } from '../support/engineContract';

test.each(CONTRACT_CASES)('the stand-in engine %s', (name) =>
  runContractCase(name, createStandInEngine(), { badFileUri: 'file:///music/bad.wav' }),
);
