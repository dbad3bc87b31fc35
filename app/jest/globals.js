// React Native's preset makes this a mock, which records each of the scheduler's many calls.
performance.now = Date.now;

// React captures a stack for every element in development, and Jest allows 100 frames.
Error.stackTraceLimit = 10;
