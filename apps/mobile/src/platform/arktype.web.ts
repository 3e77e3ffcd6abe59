// Every import of arktype comes through here, so it is configured before any schema is built.
import './arktype-jitless.web';

export * from 'arktype';
