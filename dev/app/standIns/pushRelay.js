const RECONNECT_MS = 3000;

/** This device's line to the dev push relay. */
export function createRelayLine(origin, onPush) {
  let socket;
  let timer;

  function connect(token) {
    socket = new WebSocket(`${origin.replace("http", "ws")}/push/${token}`);
    socket.onmessage = ({ data }) => onPush(JSON.parse(data));
    socket.onclose = () => {
      timer = setTimeout(() => connect(token), RECONNECT_MS);
    };
  }

  return {
    open(token) {
      if (!socket) connect(token);
    },
    close() {
      clearTimeout(timer);
      if (!socket) return;
      socket.onclose = null;
      socket.close();
      socket = null;
    },
  };
}
