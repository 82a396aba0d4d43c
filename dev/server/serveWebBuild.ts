import express from 'express';
import path from 'node:path';
import { runExpo } from '../scripts/expo';
import type { StopService } from './backendOptions';
import { listenOnLoopback } from './listenOnLoopback';

/** Exports the production web build of an Expo project and serves it. */
export async function serveWebBuild(projectDirectory: string, port: number): Promise<StopService> {
  await runExpo(projectDirectory, ['export', '--platform', 'web', '--output-dir', 'dist']);
  return listenOnLoopback(express().use(express.static(path.join(projectDirectory, 'dist'))), port);
}
