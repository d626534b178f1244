/** Calls the listener when it is worth trying the server again. Only the server's answer says that we are online. */
export type OnConnectivityHint = (listener: () => void) => () => void;
