export function createFakePrinter() {
  const printJobs = [];
  return {
    async printHtml(html, { width, height }) {
      printJobs.push({ html, width, height });
    },
    printJobs,
  };
}
