/** Icons are hidden from every query, and rendering their SVGs takes a tenth of a test's time. */
module.exports = function FakeIcon() {
  return null;
};
