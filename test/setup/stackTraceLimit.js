// React's development build captures a stack for each element. Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;
