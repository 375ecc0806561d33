// The real app and engine, with stand-ins around them for what a desk cannot produce.
import { createBrowserTransport } from '../src/services/engine/browser/createBrowserTransport';
import { createBrowserServices } from '../web/createBrowserServices';
import { mountApp } from '../web/mountApp';
import { createDevShell } from './createDevShell';
import { DevPanel } from './DevPanel';
import { withFaults, type Fault } from './withFaults';

const isHosted = new URLSearchParams(location.search).has('host');
const faults = new Set<Fault>();
const shell = createDevShell(createBrowserTransport(), { faults, isHosted });
const services = withFaults(createBrowserServices(shell.transport), faults);

mountApp(
  isHosted ? { ...services, standalone: null } : services,
  <DevPanel
    shell={shell}
    isHosted={isHosted}
    onHostedChange={(isOn) => location.assign(isOn ? '?host' : location.pathname)}
    onFaultChange={(fault, isOn) => (isOn ? faults.add(fault) : faults.delete(fault))}
  />,
);
