import { buildCommand, buildWeb } from './setup/builds.js';

buildWeb();
await buildCommand();
