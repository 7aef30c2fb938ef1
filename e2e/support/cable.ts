/** Stands between a device and the API, socket included; pages and scripts still load. Pass `prepare` to `open`. */
export function createCable() {
  const sockets = new Set();
  let isCut = false;
  return {
    prepare: async (context) => {
      await context.route('**/*', (route) =>
        isCut && ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
      );
      await context.routeWebSocket(/socket\.io/, (socket) => {
        if (isCut) return socket.close();
        sockets.add(socket).add(socket.connectToServer());
      });
    },
    cut: async () => {
      isCut = true;
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    restore: () => {
      isCut = false;
    },
  };
}
