import HtmlWebpackPlugin from 'html-webpack-plugin';
import MinimizerPlugin from 'minimizer-webpack-plugin';
import path from 'node:path';
import webpack, {type Configuration} from 'webpack';

// These packages ship JSX, Flow or worklets.
const UNCOMPILED_PACKAGES =
  /node_modules[\\/](react-native-(css-interop|toast-message|progress|reanimated|worklets)|@gorhom[\\/]bottom-sheet)[\\/]/;

/** The phone app for a browser. Paths are relative to the repository root. */
export function createWebpackConfig(
  mode: 'development' | 'production',
  outputDirectory = '.cache/web',
): Configuration {
  return {
    mode,
    entry: './dev/app/main.tsx',
    output: {path: path.resolve(outputDirectory), publicPath: '/', clean: true},
    cache: {type: 'filesystem', cacheDirectory: path.resolve('.cache/webpack')},
    devtool: mode === 'development' && 'eval-cheap-module-source-map',
    optimization: {
      minimizer: [new MinimizerPlugin({minify: MinimizerPlugin.esbuildMinify})],
    },
    performance: false,
    stats: 'errors-only',
    infrastructureLogging: {level: 'error'},
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // `.web.js` is for libraries. Our platform-specific files are in device/, which this build does not import.
      extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    },
    module: {
      rules: [
        {
          test: /\.m?js$/,
          type: 'javascript/auto',
          resolve: {fullySpecified: false},
        },
        // Their set-up code is otherwise removed from the optimised build.
        {
          test: /node_modules[\\/]react-native-(worklets|reanimated)[\\/]/,
          sideEffects: true,
        },
        {
          test: /\.(js|tsx?)$/,
          exclude: {and: [/node_modules/], not: [UNCOMPILED_PACKAGES]},
          loader: 'babel-loader',
          options: {
            configFile: false,
            sourceType: 'unambiguous',
            presets: [
              [
                'module:@react-native/babel-preset',
                {disableImportExportTransform: true, dev: false},
              ],
              'nativewind/babel',
            ],
          },
        },
        {
          test: /\.css$/,
          use: [
            'style-loader',
            'css-loader',
            {
              loader: 'postcss-loader',
              options: {
                postcssOptions: {plugins: ['tailwindcss', 'autoprefixer']},
              },
            },
          ],
        },
        {test: /\.(png|svg|ttf)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new HtmlWebpackPlugin({
        template: 'dev/app/index.html',
        favicon: 'src/assets/logo.svg',
      }),
      new webpack.DefinePlugin({
        __DEV__: mode === 'development',
        'process.env.JEST_WORKER_ID': undefined,
      }),
    ],
  };
}
