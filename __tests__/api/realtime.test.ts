import { EventEmitter } from "node:events";

import { io } from "socket.io-client";

import { connectSocket } from "@/api/realtime";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The socket is inactive, as Socket.IO leaves it after a refusal or a close by the server. */
function openConnection(apiUrl = "https://example.com") {
  const methods = { connect: jest.fn(), disconnect: jest.fn(), onAny: jest.fn() };
  const socket = Object.assign(new EventEmitter(), methods, { active: false });
  io.mockReturnValue(socket);
  const onUnauthorized = jest.fn(async () => {});
  const close = connectSocket({
    apiUrl,
    getAccessToken: () => "access-1",
    onUnauthorized,
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onEvent: jest.fn(),
  });
  io.mock.lastCall[1].auth(() => {});
  return { socket, close, onUnauthorized };
}

it.each(["https://example.com/tracker", "https://example.com/tracker/"])(
  "keeps the sub-path of %s",
  (apiUrl) => {
    openConnection(apiUrl);

    expect(io).toHaveBeenCalledWith(
      "https://example.com",
      expect.objectContaining({ path: "/tracker/socket.io" }),
    );
  },
);

it("refreshes a rejected token and then connects again", async () => {
  const { socket, onUnauthorized } = openConnection();

  socket.emit("connect_error", new Error("unauthorized"));
  await jest.runAllTimersAsync();

  expect(onUnauthorized).toHaveBeenCalledWith("access-1");
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it("doubles the delay after each refusal", async () => {
  const { socket } = openConnection();
  const delays = [];

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    const startTime = Date.now();
    socket.emit("connect_error", new Error("unauthorized"));
    await jest.runAllTimersAsync();
    delays.push(Date.now() - startTime);
  }

  expect(delays).toEqual([250, 500, 1000]);
});

it("does not connect again after it is closed", async () => {
  const { socket, close } = openConnection();
  socket.emit("disconnect");

  close();
  await jest.runAllTimersAsync();

  expect(socket.connect).not.toHaveBeenCalled();
});
