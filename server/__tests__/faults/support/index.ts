export * from '../../support/deployment';
export * from '../../support/postgresCluster';
export * from './boards';
export * from './consistency';
export * from './loadBalancer';
export * from '../../support/locks';
export * from './runMode';
export * from './workload';
