import { serve } from '../workers';
import { flawOf } from './prove';

serve(flawOf);
