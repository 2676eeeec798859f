// Only Android needs leave to deliver on the minute.
export default null;
