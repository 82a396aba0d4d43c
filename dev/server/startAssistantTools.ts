// TODO: scaffold, replaced by the feature's implementation.
import { Router } from 'express';
import type { BackendOptions, ToolService } from './backendOptions';

export async function startAssistantTools(_options: BackendOptions): Promise<ToolService> {
  return { router: Router() };
}
