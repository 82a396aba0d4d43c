import {
  buildRecordBatch,
  type CollectionName,
  type RecordBatch,
  type RecordTypes,
} from '../../domain/collections';
import { runJob, type Job } from './job';

/** Runs one job per collection. Only the tasks are numerous enough to need time slices. */
export function* mapCollections(
  createJob: <Name extends CollectionName>(name: Name) => Job<RecordTypes[Name][]>,
): Job<Required<RecordBatch>> {
  const smallCollections = buildRecordBatch((name) =>
    name === 'tasks' ? [] : runJob(createJob(name)),
  );
  return { ...smallCollections, tasks: yield* createJob('tasks') };
}
