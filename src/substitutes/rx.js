// All that WatermelonDB takes from RxJS, file by file. Its own list goes through RxJS's index, which brings the rest.
module.exports = {
  __esModule: true,
  ...require('rxjs/internal/BehaviorSubject'),
  ...require('rxjs/internal/Observable'),
  ...require('rxjs/internal/ReplaySubject'),
  ...require('rxjs/internal/Subject'),
  ...require('rxjs/internal/observable/defer'),
  ...require('rxjs/internal/observable/merge'),
  ...require('rxjs/internal/observable/of'),
  ...require('rxjs/internal/operators/catchError'),
  ...require('rxjs/internal/operators/distinctUntilChanged'),
  ...require('rxjs/internal/operators/map'),
  ...require('rxjs/internal/operators/multicast'),
  ...require('rxjs/internal/operators/startWith'),
  ...require('rxjs/internal/operators/switchMap'),
  ...require('rxjs/internal/operators/throttleTime'),
};
