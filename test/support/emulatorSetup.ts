import { EMULATOR_ENVIRONMENT } from './testAddresses';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
