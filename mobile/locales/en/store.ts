export const store = {
  checklist: {
    title: 'Get your store ready',
    progress: '{{doneCount}} of {{stepCount}}',
    doneStep: '{{step}}: done',
    hours: { title: 'Set your working hours', hint: "Until you do, you're open all day." },
    product: { title: 'Add your first product', hint: 'Give customers something to order.' },
    zone: { title: 'Draw a delivery zone', hint: 'Choose where you deliver, and the fee.' },
  },
};
