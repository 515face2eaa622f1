beforeEach(() => {
  jest.clearAllTimers();
});
