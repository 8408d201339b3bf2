// Testing Library's cleanup hook yields to the event loop before it unmounts. A timer that fires
// then belongs to no test step, so React must not expect act(). Import this file before that
// library: hooks run in the order of their definition.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
});

afterEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
