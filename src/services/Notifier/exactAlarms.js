// Only Android needs permission to deliver on the minute.
export default null;
