import { OFFLINE_ENVIRONMENT } from '../scripts/offlineEnvironment';

// The Firebase CLI's function discovery does not inherit the environment of its parent.
process.env.METADATA_SERVER_DETECTION = OFFLINE_ENVIRONMENT.METADATA_SERVER_DETECTION;
