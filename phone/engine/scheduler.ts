import type {Engine} from './Engine';

type Callback = (didTimeOut: boolean) => unknown;
type Task = {priority: number; callback: Callback | null};

const NORMAL = 3;

/** React's scheduler is native (RuntimeSchedulerBinding.cpp), and uses no timer. */
export function createScheduler(engine: Engine, now: () => number): object {
  const tasks: Task[] = [];
  let priority = NORMAL;

  function enqueue(task: Task): Task {
    tasks.push(task);
    engine.post(runNext);
    return task;
  }

  function runNext(): void {
    const task = tasks.sort((a, b) => a.priority - b.priority).shift()!;
    priority = task.priority;
    const rest = task.callback?.(false);
    priority = NORMAL;
    if (typeof rest !== 'function' || !task.callback) return;
    task.callback = rest as Callback;
    enqueue(task);
  }

  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: NORMAL,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback: (level: number, callback: Callback) =>
      enqueue({priority: level, callback}),
    unstable_cancelCallback: (task: Task) => void (task.callback = null),
    unstable_getCurrentPriorityLevel: () => priority,
    unstable_shouldYield: () => false,
    unstable_requestPaint: () => {},
    unstable_now: now,
  };
}
