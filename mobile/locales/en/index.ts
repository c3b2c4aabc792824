import { account } from './account';
import { alerts } from './alerts';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { finance } from './finance';
import { hours } from './hours';
import { orderDetail } from './orderDetail';
import { orders } from './orders';
import { preparation } from './preparation';
import { products } from './products';
import { reviews } from './reviews';
import { store } from './store';
import { team } from './team';
import { validation } from './validation';
import { zones } from './zones';

export const en = {
  account,
  alerts,
  auth,
  chat,
  common,
  errors,
  finance,
  hours,
  orderDetail,
  orders,
  preparation,
  products,
  reviews,
  store,
  team,
  validation,
  zones,
};
