// A worker that exits before it accepts a task.
process.exit(1);
