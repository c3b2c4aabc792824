export const orders = {
  stages: {
    new: 'New',
    preparing: 'Preparing',
    ready: 'Ready',
    out_for_delivery: 'Out for delivery',
    delivered: 'Delivered',
    picked_up: 'Picked up',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
};
