/** A WebSocket manikin. Takes the port and, for a phone to reach it, an address to listen on. */
import { startManikinServer } from './manikinServer';

startManikinServer(Number(process.argv[2]), process.argv[3]);
