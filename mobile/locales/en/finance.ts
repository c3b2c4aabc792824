export const finance = {
  ticket: {
    title: 'Order ticket',
    print: 'Print',
    printHint: 'Sized for 80 mm receipt paper',
    share: 'Share as PDF',
    shareHint: 'Send it to the kitchen or the driver',
    note: "Customer's note",
    failed: "Couldn't print or share the ticket.",
  },
};
