export function getProcessId() {
  return process.pid;
}

export function killProcess() {
  process.kill(process.pid, 'SIGKILL');
}

export function blockEventLoop() {
  for (;;);
}
