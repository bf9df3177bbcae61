import { createAutosave, type Autosave } from '../../storage/createAutosave';
import type { Workspace } from '../../storage/workspace';

type TaskQueue = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** The storage objects that are not Redux state. */
export interface Persistence {
  /** Null until a load has succeeded. Nothing is written while it is null. */
  workspace: Workspace | null;
  readonly autosave: Autosave;
  /** Serializes the launch and the operations of My discs, so that a double tap is harmless. */
  readonly enqueueOperation: TaskQueue;
  /** Renders one thumbnail at a time, without delaying the operations. */
  readonly enqueueThumbnail: TaskQueue;
}

function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const task = lastTask.then(runTask, runTask);
    lastTask = task;
    return task;
  };
}

export function createPersistence(writeChanges: () => Promise<void>): Persistence {
  return {
    workspace: null,
    autosave: createAutosave(writeChanges),
    enqueueOperation: createTaskQueue(),
    enqueueThumbnail: createTaskQueue(),
  };
}

export function getWorkspace({ workspace }: Persistence): Workspace {
  if (workspace === null) throw new Error('persistence.workspace is null: no load has succeeded');
  return workspace;
}
