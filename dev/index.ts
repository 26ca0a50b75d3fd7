import { registerRootComponent } from 'expo';
import { createElement, type ReactNode, use } from 'react';
import { App, type Services } from '../src/startup/App';
import { servicesOver } from '../src/startup/realServices';
import { MemoryStorage } from '../test/fakes/memoryStorage';
import { writeDemoProfiles } from './demoProfiles';

async function demoServices(): Promise<Services> {
  const storage = new MemoryStorage();
  const services = servicesOver(storage);
  await writeDemoProfiles(storage, services.loadCatalogue());
  return services;
}

const services = demoServices();

function Demo(): ReactNode {
  return createElement(App, { services: use(services) });
}

registerRootComponent(Demo);
