import { Router } from 'express';
import { getAssistantStatus } from '../assistant/assistantStatus';
import type { BackendOptions, ToolService } from './backendOptions';

export async function startAssistantTools(_options: BackendOptions): Promise<ToolService> {
  const { assistant, speech } = getAssistantStatus(process.env);
  console.log(`Lisa       ${assistant}`);
  console.log(`Voice      ${speech}`);

  const router = Router();
  router.get('/assistant', (_request, response) => response.json(getAssistantStatus(process.env)));
  return { router };
}
