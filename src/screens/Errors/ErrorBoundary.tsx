import {Component, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import type {CrashReporter} from '../../services/device';

interface Props {
    crashReporter: CrashReporter;
    children: ReactNode;
}

export class ErrorBoundary extends Component<Props, {hasError: boolean}> {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    componentDidCatch(error: Error): void {
        this.props.crashReporter.reportError(error);
    }

    render(): ReactNode {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <ScrollScreen>
                <EmptyState
                    picture="bandage"
                    title="Oops, we dropped the crate"
                    message="Something went wrong on this screen. Your badges and points are still here.">
                    <Button label="Try again" onPress={() => this.setState({hasError: false})} />
                </EmptyState>
            </ScrollScreen>
        );
    }
}
